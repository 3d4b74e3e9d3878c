import { Command } from 'commander';

export const exportPlacesCommand = new Command('export-places');
