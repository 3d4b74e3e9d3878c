import { Command } from 'commander';

export const importPlacesCommand = new Command('import-places');
