/**
 * Calls `onCall` before every SQL statement and every change to a file, key or keychain item, so
 * that a test can inject a fault by throwing. Returns a function that ends the interception.
 */
export function interceptStorageCalls({ databaseDriver, disk, keychain, keyValueStore }, onCall) {
  let isIntercepting = true;
  function handleCall(statementOrName) {
    // SQLite itself rolls back the open transaction of a killed process.
    if (isIntercepting && statementOrName !== 'ROLLBACK') onCall(statementOrName);
  }

  function wrapMethods(store, methodNames) {
    for (const methodName of methodNames) {
      const method = store[methodName];
      store[methodName] = (key, ...args) => {
        handleCall(key);
        return method(key, ...args);
      };
    }
  }

  databaseDriver.onStatement = handleCall;
  disk.onChange = handleCall;
  wrapMethods(keyValueStore, ['setString', 'remove']);
  wrapMethods(keychain, ['setItem', 'removeItem']);
  return () => {
    isIntercepting = false;
  };
}
