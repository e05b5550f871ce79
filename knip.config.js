module.exports = {
  entry: [
    'dev/{browser,phone,metro.config}.js',
    'e2e/**/*.{spec,screenshots}.js',
  ],
  project: ['**/*.js', '!{android,ios,server}/**'],
};
