import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

/** What the agent means to reach in the year that starts on `firstDay`. */
export const targets = sqliteTable('targets', {
  firstDay: integer('first_day').primaryKey(),
  policies: integer('policies'),
  lives: integer('lives'),
  firstYearPremium: integer('first_year_premium'),
  firstYearCommission: integer('first_year_commission'),
});
