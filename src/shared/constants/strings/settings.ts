export const settingsStrings = {
  title: 'Settings',
  appearance: 'Appearance',
  themeModes: { system: 'System', light: 'Light', dark: 'Dark' },
  diary: 'Diary',
  defaultReminder: 'Default reminder',
  units: 'Units',
  unitSystems: { metric: 'Metric', imperial: 'Imperial' },
  about: 'About',
  crashReports: 'Send crash reports',
  crashReportsDescription: 'They never include your photos, notes or places.',
  openWebDiary: 'Open web diary',
  privacy: 'Privacy',
  terms: 'Terms',
  credits: 'Credits and licences',
  creditsTitle: 'Credits',
  creditsSubtitle: 'Leafback is built on the work of others.',
  licenses: 'Licence texts',
  licensesDescription: 'Of the typeface and every library',
  version: (version: string): string => `Leafback ${version}`,
  creditGroups: [
    {
      title: 'Data',
      credits: [
        {
          name: 'GeoNames',
          description: 'Selected town names · CC BY 4.0',
          url: 'https://www.geonames.org/about.html',
        },
        {
          name: 'Natural Earth',
          description: 'Coastlines · Public domain',
          url: 'https://www.naturalearthdata.com/about/terms-of-use/',
        },
        {
          name: 'iNaturalist',
          description: 'Species suggestions',
          url: 'https://www.inaturalist.org/pages/terms',
        },
      ],
    },
    {
      title: 'Type and icons',
      credits: [
        {
          name: 'Newsreader',
          description: 'Production Type · SIL Open Font License 1.1',
          url: 'https://github.com/productiontype/Newsreader',
        },
        { name: 'Lucide', description: 'Icons · ISC', url: 'https://lucide.dev/license' },
      ],
    },
    {
      title: 'Software',
      credits: [
        {
          name: 'React Native',
          description: 'MIT',
          url: 'https://github.com/facebook/react-native',
        },
        { name: 'Expo', description: 'MIT', url: 'https://github.com/expo/expo' },
        {
          name: 'Drizzle ORM',
          description: 'Apache 2.0',
          url: 'https://github.com/drizzle-team/drizzle-orm',
        },
        {
          name: 'ExifReader',
          description: 'Photo dates and places · MPL 2.0',
          url: 'https://github.com/mattiasw/ExifReader',
        },
        {
          name: 'Mediabunny',
          description: 'Timelapse videos · MPL 2.0',
          url: 'https://github.com/Vanilagy/mediabunny',
        },
      ],
    },
  ],
};
