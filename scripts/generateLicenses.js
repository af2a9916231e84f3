// Writes the list behind the Licenses screen. After changing a dependency, run:
//   npm run build:licenses
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../package.json');

const BUNDLE_DIRECTORY = 'dist/phone';
const OUTPUT_PATH = 'src/utils/data/licenses.json';

/** The direct dependencies, whose native code ships, and every package with a module in a phone bundle. */
function listPackageDirectories() {
  const bundledDirectories = readdirSync(BUNDLE_DIRECTORY, { recursive: true })
    .filter(file => file.endsWith('.map'))
    .flatMap(file => JSON.parse(readFileSync(path.join(BUNDLE_DIRECTORY, file), 'utf8')).sources)
    .flatMap(source => source.match(/(node_modules\/(@[^/]+\/)?[^/]+\/)+/)?.[0] ?? []);
  return [...new Set([...Object.keys(dependencies).map(name => `node_modules/${name}/`), ...bundledDirectories])];
}

function createEntry(name, license, fileText) {
  // Joins hard-wrapped lines, so that the text reflows on a phone.
  const text = fileText
    .replace(/\r/g, '')
    .replace(/^[ \t]+|^-{3,}$/gm, '')
    .replace(/(?<!\n)\n(?!\n)/g, ' ')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
  const copyright = fileText.match(/^[ \t]*Copyright (?!Holder).*/m)?.[0].trim();
  return { name, license, copyright, text };
}

function readPackageEntry(directory) {
  const {
    name,
    licenses,
    license = licenses[0].type,
    author,
    homepage,
  } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const licenseFile = readdirSync(directory).find(file => /^licen[sc]e/i.test(file));
  const fileText = licenseFile
    ? readFileSync(path.join(directory, licenseFile), 'utf8')
    : `This package declares the ${license} license and includes no license file. See ${homepage}`;
  const entry = createEntry(name, license, fileText);
  const authorName = (author?.name ?? author)?.replace(/ [<(].*/, '');
  return { ...entry, copyright: entry.copyright ?? (authorName ? `By ${authorName}` : 'No notice in the package') };
}

const packageEntries = listPackageDirectories()
  .map(readPackageEntry)
  .sort((first, second) => first.name.localeCompare(second.name));
const entriesByName = new Map(packageEntries.map(entry => [entry.name, entry]));
const fontEntry = createEntry('Barlow', 'OFL-1.1', readFileSync('assets/fonts/OFL.txt', 'utf8'));
writeFileSync(OUTPUT_PATH, `${JSON.stringify([fontEntry, ...entriesByName.values()], null, 2)}\n`);
