import { Command } from 'commander';

export const importImagesCommand = new Command('import-images');
