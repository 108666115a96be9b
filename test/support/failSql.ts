import type { TestDevice } from './createTestDevice';

/** Makes every statement that contains `sqlFragment` fail, until the returned function is called. */
export async function failSql(device: TestDevice, sqlFragment: string) {
  const connection = await device.sqlDriver.openConnection();
  const original = { ...connection };
  const rejectStatement = () => Promise.reject(new Error('SQLITE_IOERR: disk I/O error'));

  connection.run = (sql, parameters) =>
    sql.includes(sqlFragment) ? rejectStatement() : original.run(sql, parameters);
  connection.selectAll = (sql, parameters) =>
    sql.includes(sqlFragment) ? rejectStatement() : original.selectAll(sql, parameters);

  return () => Object.assign(connection, original);
}
