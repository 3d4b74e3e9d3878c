import { Command } from 'commander';

export const createOperatorCommand = new Command('create-operator');
