import { build } from '.';

await build(...process.argv.slice(2));
