module.exports = {
  printWidth: 100,
  singleQuote: true,
  bracketSameLine: true,
  trailingComma: 'es5',
  // Documents are built from tagged templates whose white space is shown to clients.
  embeddedLanguageFormatting: 'off',
  plugins: ['prettier-plugin-tailwindcss'],
};
