import type { ReactElement } from 'react';

import type { SignInButtonProps } from '../services/signInProvider';

export function SignInButtonAdapter(props: SignInButtonProps): ReactElement;
