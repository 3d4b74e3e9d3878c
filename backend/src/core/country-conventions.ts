const NUMBER_FIRST_COUNTRY_CODES = 'AU CA FR GB IE IN LU MC MY NZ PH SG US ZA'.split(' ');
const FIVE_DIGIT_POSTCODE_COUNTRY_CODES = 'DE ES FI FR IT KR LT MX MY TR UA US'.split(' ');

export const DEFAULT_CODE_PAGE = 'Windows-1252';
const COUNTRY_CODES_BY_CODE_PAGE = {
  'Windows-1250': 'AL BA CZ HR HU ME PL RO RS SI SK',
  'Windows-1251': 'BG BY KG KZ MK MN RU UA',
  'Windows-1253': 'CY GR',
  'Windows-1254': 'AZ TR',
  'Windows-1255': 'IL',
  'Windows-1256': 'AE BH EG IQ IR JO KW OM QA SA',
  'Windows-1257': 'EE LT LV',
  CP874: 'TH',
  CP932: 'JP',
  CP949: 'KR',
  GB18030: 'CN',
  Big5: 'HK MO TW',
};

/** Whether the country writes "12 High Street". */
export function isHouseNumberFirst(countryCode: string): boolean {
  return NUMBER_FIRST_COUNTRY_CODES.includes(countryCode);
}

/** Whether the country's postcodes have five digits and can start with 0. */
export function hasFiveDigitPostcodes(countryCode: string | null): boolean {
  return FIVE_DIGIT_POSTCODE_COUNTRY_CODES.includes(countryCode ?? '');
}

/** Returns the encoding in which Excel saves a plain CSV file in the country. */
export function getCodePage(countryCode: string | null): string {
  const entry = Object.entries(COUNTRY_CODES_BY_CODE_PAGE).find(([, countryCodes]) =>
    countryCodes.split(' ').includes(countryCode ?? ''),
  );
  return entry?.[0] ?? DEFAULT_CODE_PAGE;
}
