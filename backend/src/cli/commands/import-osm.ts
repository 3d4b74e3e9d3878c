import { Command } from 'commander';

export const importOsmCommand = new Command('import-osm');
