import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { LANGUAGES } from '@/types/profile-types';

const flag = (name: string) => integer(name, { mode: 'boolean' }).notNull().default(false);

/** A client outlives their policies, so that what the agent typed is there when one comes back. */
export const clients = sqliteTable(
  'clients',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    dob: integer('dob'),
    phone: text('phone'),
    familyId: integer('family_id'),
    /** The name as `personKey` compares it. */
    personKey: text('person_key').notNull(),
    name: text('name').notNull(),
    email: text('email'),
    language: text('language', { enum: LANGUAGES }),
    // A typed value, or a typed blank, is never replaced by a file's.
    isDobTyped: flag('is_dob_typed'),
    isPhoneTyped: flag('is_phone_typed'),
    isEmailTyped: flag('is_email_typed'),
    /** The agent's own grouping, which wins over phones and codes. Equal values are one family. */
    chosenFamily: integer('chosen_family'),
    getsFamilyMessage: flag('gets_family_message'),
    contactId: text('contact_id'),
    contactName: text('contact_name'),
  },
  (table) => [index('clients_person').on(table.personKey)]
);
