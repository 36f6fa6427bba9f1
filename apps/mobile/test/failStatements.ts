/** Makes each SQL statement that starts with `prefix` fail as it does on a full disk. */
export function failStatements(databaseDriver, prefix) {
  databaseDriver.onStatement = (sql) => {
    if (sql.startsWith(prefix)) throw new Error('database or disk is full');
  };
}
