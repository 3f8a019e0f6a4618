import { isNotNull } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { LANGUAGES } from '@/types/profile-types';
import { policyNumber } from './policies';

const flag = (name: string) => integer(name, { mode: 'boolean' }).notNull().default(false);
const texts = (name: string) => text(name, { mode: 'json' }).$type<string[]>();

/** A client with a pin outlives their policies, so that what the agent said is there when one returns. */
export const clients = sqliteTable(
  'clients',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    /** Zero for a client whose policies have all left the book, who shows nowhere. */
    policyCount: integer('policy_count').notNull().default(0),
    dob: integer('dob'),
    phone: text('phone'),
    familyId: integer('family_id'),
    /** The name as `personKey` compares it. */
    personKey: text('person_key').notNull(),
    /** The keys of the client's other names, where policies under several were joined. */
    otherKeys: texts('other_keys'),
    name: text('name').notNull(),
    email: text('email'),
    language: text('language', { enum: LANGUAGES }),
    // A typed value, or a typed blank, is never replaced by a file's.
    isDobTyped: flag('is_dob_typed'),
    isPhoneTyped: flag('is_phone_typed'),
    isEmailTyped: flag('is_email_typed'),
    /** Clients with equal values were joined into a family by the agent. */
    chosenFamily: integer('chosen_family'),
    /** Taken out of a family by the agent, so that no phone or code makes one again. */
    standsApart: flag('stands_apart'),
    getsFamilyMessage: flag('gets_family_message'),
    contactId: text('contact_id'),
    contactName: text('contact_name'),
    /** Two clients who share one of these marks are different people, by the agent's word. */
    partings: texts('partings'),
    /** The files' values that the agent has already been shown beside the typed ones. */
    raised: texts('raised'),
  },
  (table) => [
    index('clients_person').on(table.personKey),
    index('clients_family').on(table.familyId).where(isNotNull(table.familyId)),
  ]
);

/**
 * Policies that stay with their client whatever a file says, because the agent has worked on that
 * client. It has no foreign key to the policy, so a pin outlives an undone sync.
 */
export const clientPins = sqliteTable(
  'client_pins',
  {
    policyNo: policyNumber('policy_no').primaryKey(),
    clientId: integer('client_id').notNull(),
    /** The name on the policy, to tell its return from another policy with that number. */
    holderName: text('holder_name').notNull(),
  },
  (table) => [index('client_pins_client').on(table.clientId)]
);
