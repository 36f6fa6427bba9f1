import { createContext } from 'react';

/**
 * Asks toasts to stay `height` points above the bottom of the window, clear of a footer or the
 * tab bar. Returns the function that withdraws the request.
 */
type RequestToastClearance = (height: number) => () => void;

export const ToastClearanceContext = createContext<RequestToastClearance | null>(null);
