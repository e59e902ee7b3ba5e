import { readFile } from 'node:fs/promises';

import { Command } from 'commander';

import { formatChf } from '@domain/money';
import { documentSchema } from '@domain/schemas/document';

import { findSeller, withServices } from './databases';
import { blame, checkInput } from './failures';
import { addDocument, newDocumentSchema } from '../documents/addDocument';

export const documentCommand = new Command('document').description('give sellers their billing documents');

documentCommand
  .command('add')
  .description('add a PDF to a seller’s documents')
  .argument('<seller>', 'an e-mail address or id')
  .requiredOption('--file <path>', 'the PDF')
  .requiredOption('--type <type>', documentSchema.shape.type.options.join(', '))
  .requiredOption('--period-start <day>', 'such as 2027-03-01')
  .requiredOption('--period-end <day>', 'such as 2027-03-31')
  .requiredOption('--amount-rappen <number>', 'such as 125050 for CHF 1250.50')
  .action(async (emailOrId: string, options: { file: string }) => {
    const bytes = await readFile(options.file).catch(blame('--file'));
    const document = checkInput(newDocumentSchema, { ...options, file: new File([bytes], options.file) });
    await withServices(async (services) => {
      const seller = await findSeller(services.db, emailOrId);
      const { type, amountRappen, id } = await addDocument(services, seller.id, document);
      console.log(
        `Added the ${type} over ${formatChf(amountRappen, 'en')} for ${seller.email} with the id ${id}`,
      );
    });
  });
