import accounts from '../accounts.json';

const LONG_NAME_LENGTH = 60;
const NAME_PADDING = ' Nana Akua Asantewaa Oforiwaa Boatemaa-Agyemang Darkwa Mensah';
const TITLE_PADDING = ' of Applied Sciences, Technology and Vocational Entrepreneurship';
const EMAIL_PADDING = '.asantewaa.oforiwaa@students.';
const UNUSUAL_NAMES = ['ليلى مثال', '李小明', 'Ọlá Ŵyn', 'A <b>& Co'];

const PERSON_NAME_KEY = /^(full|candidate|mentor|payer|author|actor|subject|holder)Name$/;
const TITLE_KEY = /^(name|title|assessmentTitle|(group|parent|institution)Name)$/;
const EMAIL_KEY = /^(email|\w+Email)$/;

/** A `JSON.parse` reviver. It lengthens names and emails, and makes some names unusual instead. */
export function lengthenName(key: string, value: unknown): unknown {
  if (typeof value !== 'string' || isEnumValue(value)) {
    return value;
  }
  if (PERSON_NAME_KEY.test(key)) {
    const longName = value.padEnd(LONG_NAME_LENGTH, NAME_PADDING);
    const names = [...UNUSUAL_NAMES, longName];
    const isTestAccount = accounts.some(account => account.fullName === value);
    return isTestAccount ? longName : names[value.length % names.length];
  }
  if (TITLE_KEY.test(key)) {
    return value.padEnd(LONG_NAME_LENGTH, TITLE_PADDING);
  }
  return EMAIL_KEY.test(key) ? value.replace('@', EMAIL_PADDING) : value;
}

function isEnumValue(value: string): boolean {
  return /^[a-z_]+$/.test(value);
}
