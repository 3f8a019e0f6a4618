import type { SqlDriver } from '../../driver';
import { carryActivity } from './activity';
import { carryClients } from './clients';
import { carryPayments } from './payments';
import { carryPolicies } from './policies';
import { carryProfile } from './profile';

const names = async (driver: SqlDriver, query: string, ...params: string[]) =>
  (await driver.query(query, params)).map(([name]) => name as string);

/**
 * Sets schema 1's tables aside as `v1_*`, makes all of schema 2's, and carries the rows over. A table
 * that both have is copied as it is, apart from `policies`.
 */
export async function toSchema2(driver: SqlDriver, createTables: string) {
  const ofType = "select name from sqlite_master where type = ? and name not glob 'sqlite_*'";
  const tables = await names(driver, ofType, 'table');
  const indexes = await names(driver, ofType, 'index');
  await driver.exec(
    [
      ...indexes.map((index) => `drop index ${index};`),
      ...tables.map((table) => `alter table ${table} rename to v1_${table};`),
      createTables,
    ].join('\n')
  );
  const shared = await driver.query(
    `select t.name, group_concat('"' || c.name || '"') from sqlite_master t, pragma_table_info(t.name) c
      where t.type = 'table' and t.name <> 'policies'
        and c.name in (select name from pragma_table_info('v1_' || t.name)) group by t.name`,
    []
  );
  for (const [table, columns] of shared) {
    await driver.exec(`insert into ${table} (${columns}) select ${columns} from v1_${table}`);
  }
  for (const carry of [carryProfile, carryPolicies, carryClients, carryPayments, carryActivity]) {
    await carry(driver);
  }
  await driver.exec(tables.map((table) => `drop table v1_${table};`).join(''));
}
