export function createFakeLocale({ language, region }) {
  let languageCodes = [language];
  return {
    getLanguageCodes: () => languageCodes,
    getRegionCode: () => region,
    setLanguageCodes(value) {
      languageCodes = value;
    },
  };
}
