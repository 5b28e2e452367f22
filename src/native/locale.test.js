import '../../test/native/mockDeviceLibraries';

import { getLocales } from 'react-native-localize';

import { createLocale } from './locale';

test('lists each language once, in order of preference', () => {
  getLocales.mockReturnValue([
    { languageCode: 'ja', countryCode: 'JP' },
    { languageCode: 'en', countryCode: 'US' },
    { languageCode: 'en', countryCode: 'GB' },
  ]);

  expect(createLocale().getLanguageCodes()).toEqual(['ja', 'en']);
});
