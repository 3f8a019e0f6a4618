import type { SqlDriver } from '../../driver';

const KEPT = `policy_no, search_text, sum_assured, installment_premium, doc, fup, maturity_date,
  matured_after, lapsed_after, base_status, commission_at_fup, mode, plan_no, term, ppt, name_key,
  holder_name, dob, phone, email, stated_status, id, change_flag, is_sample, is_hand_edited,
  updated_at, notes`;

/** Schema 1 stored "fully paid" as no FUP. `carryClients` gives each policy its client. */
export const carryPolicies = (driver: SqlDriver) =>
  driver.exec(`
    insert into policies (${KEPT}, stated_fup, ppt_source, client_id)
    select ${KEPT}, coalesce(fup, 99991231), iif(ppt = term, 'term', 'file'), 0 from v1_policies`);
