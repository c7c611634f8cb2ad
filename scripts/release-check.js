// Lists what the owner has yet to supply, and fails until there is nothing. See docs/release.md.
import { getConfig } from 'expo/config';
import { LEGAL_PAGES, SUPPORT_PAGE } from '../src/config/links';
import { missingForRelease } from './release/missing';

const missing = missingForRelease(getConfig(process.cwd()).exp, [...LEGAL_PAGES, SUPPORT_PAGE]);

console.log(missing.length ? 'Not ready for the stores. Supply:' : 'Nothing is missing here.');
missing.forEach((line) => console.log(`- ${line}`));
console.log('The products and listings in the stores cannot be checked: see docs/release.md.');
process.exitCode = missing.length ? 1 : 0;
