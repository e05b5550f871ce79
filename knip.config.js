module.exports = {
  entry: [
    'bench/faults/index.js',
    'dev/{browser,phone,metro.config}.js',
    'e2e/**/*.{spec,screenshots}.js',
  ],
  project: ['**/*.js', '!{android,ios,server}/**', '!scripts/mapTiles/**'],
  ignoreBinaries: ['unshare'],
  ignoreDependencies: [
    // Knip's Expo plugin assumes it; the app has no over-the-air updates.
    'expo-updates',
    // React Native pins the compiler that matches its Hermes runtime.
    'hermes-compiler',
  ],
};
