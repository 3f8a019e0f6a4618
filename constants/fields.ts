import type { Field } from '@/types/import-types';

/** Each field's name on screen and in exported files, in the order of their columns. */
export const FIELD_LABELS: Record<Field, string> = {
  policyNo: 'Policy number',
  holderName: 'Holder name',
  dob: 'Date of birth',
  phone: 'Phone',
  email: 'Email',
  planNo: 'Plan',
  term: 'Term',
  ppt: 'PPT',
  mode: 'Mode',
  sumAssured: 'Sum assured',
  installmentPremium: 'Premium',
  doc: 'DOC',
  fup: 'FUP',
  maturityDate: 'Maturity date',
  statedStatus: 'Status',
  paidBy: 'Paid by',
  familyCode: 'Family code',
};

export const FIELDS = Object.keys(FIELD_LABELS) as Field[];

/**
 * The headings that each field goes by, in lower case without punctuation. Where a file has two of
 * them, the earlier one is read. A total or annual premium is never the installment.
 */
export const FIELD_HEADINGS: Record<Field, string> = {
  policyNo:
    'policyno policynumber policynum policynos polno polnum polnumber plcyno policyid policy',
  holderName:
    'holdername policyholdername nameofpolicyholder nameofthepolicyholder policyholdersname policyholder nameofassured nameoftheassured nameoflifeassured nameofthelifeassured lifeassuredname lifeassured assuredname laname nameofla nameofinsured insuredname phname clientname customername nameofpolicyholders nameofclient proposername holder assured insured client customer fullname name',
  dob: 'dob dateofbirth birthdate birthday dtofbirth birthdt',
  phone:
    'mobileno mobilenumber mobile mobilephone mobno mob cellno cell cellphone whatsapp whatsappno whatsappnumber phone phoneno phonenumber phno contactno contactnumber contact telephone tel',
  email: 'email emailid emailaddress mailid mail',
  planNo:
    'planno plannumber plancode planterm plntm plantm plnterm plantermppt plntmppt planandterm tableterm plnno tableno plan pln table',
  term: 'term policyterm polterm tm trm',
  ppt: 'ppt premiumpayingterm premiumpaymentterm prempayingterm prempayterm premiumterm premterm payingterm paymentterm',
  mode: 'mode mod premiummode paymentmode modeofpayment modeofpremium paymode premmode frequency paymentfrequency premiumfrequency',
  sumAssured: 'sumassured sumass sumassd sumasrd basicsumassured basicsa bsa sa suminsured',
  installmentPremium:
    'installmentpremium instalmentpremium instprem instpremium instlprem installmentprem instalmentprem modalpremium premium premiumamount premiumamt premamt prem installment instalment installmentamount instalmentamount',
  doc: 'doc dateofcommencement commencementdate dateofcomm dtofcomm commdate commencement policystartdate startdate riskdate riskdt dateofrisk',
  fup: 'fup fupdate fupmonth firstunpaidpremium firstunpaidpremiumdate firstunpaid nextduedate nextdue nextpremiumdue nextpremiumdate nextpremiumduedate premiumduedate duedate duedt',
  maturityDate: 'maturitydate dateofmaturity matdate maturitydt matdt dom maturity',
  statedStatus: 'status policystatus polstatus',
  paidBy: 'paidby paidthrough paymentmethod paymethod',
  familyCode: 'familycode groupcode familyno groupno familyid groupid grpcode famcode',
};

/** Headings that are known to hold none of the fields, so the agent is not asked about them. */
export const OTHER_HEADINGS = ' premiumdue planname file row reason cbo';

/** The columns of the insurer's due list and commission bill that are no field of a policy. */
export const STATEMENT_HEADINGS = {
  serial: 'sno sn srno slno serialno sr sl',
  flag: 'flg flag',
  dueCount: 'due dues noofdues duecount noofinst noofinstallments noofinstalments',
  tax: 'gst premiumtax',
  totalPremium: 'totprem totalprem totpremium totalpremium',
  estimatedCommission:
    'estcom estcomn estcomm estcommn estcommission estimatedcomn estimatedcommission',
  dueDate: 'duedt duedate premiumduedate',
  riskDate: 'riskdate riskdt dateofrisk',
  paidOn: 'adjdate adjdt adjustmentdate dateofadjustment adjustedon',
  commission: 'commn comn comm commission commissionamount commamt',
};

export const STATEMENT_LABELS: Record<keyof typeof STATEMENT_HEADINGS, string> = {
  serial: 'Serial number',
  flag: 'Flag',
  dueCount: 'Installments due',
  tax: 'For the total',
  totalPremium: 'For the total',
  estimatedCommission: 'Commission',
  dueDate: 'Due date',
  riskDate: 'DOC',
  paidOn: 'Paid on',
  commission: 'Commission',
};

/** The last of the app's own columns in each file that it writes. Those after it are details. */
export const CLOSING_HEADINGS = { book: 'Status today', rejects: 'Original row' };
