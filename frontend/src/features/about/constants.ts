/** The works in the app's bundle, by licence. */
export const LICENCES = [
  {
    name: 'MIT License',
    url: 'https://opensource.org/license/mit',
    works:
      'React, React Native, Expo, React Navigation, React Native Maps, Reanimated, Gesture Handler, Screens, SVG, Safe Area Context, Async Storage, NetInfo, Slider, FlashList, Bottom Sheet, Reanimated Carousel, React Hook Form, i18next, Zustand, Zod, axios, JSZip, magvar, p-limit, fastest-levenshtein',
  },
  {
    name: 'ISC License',
    url: 'https://opensource.org/license/isc-license-txt',
    works: 'Flatbush, flatqueue',
  },
  {
    name: 'SIL Open Font License 1.1',
    url: 'https://openfontlicense.org',
    works: 'Jersey 25, Space Grotesk',
  },
  {
    name: 'Apache License 2.0',
    url: 'https://www.apache.org/licenses/LICENSE-2.0',
    works: 'Material Design Icons',
  },
];
