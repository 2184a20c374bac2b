import type { Result } from '@ospiva/contract';
import { entityValidators, euVat, personValidators, type Validator } from 'stdnum';

// This rule is the server's alone: every country's check digits would weigh on the app's bundle.

/** What a letterhead puts before the number, once its punctuation is gone. */
const LABEL =
  /^(?:PARTITAIVA|PIVA|PI|IVA|CODICEFISCALE|CODFISC|CF|VAT(?:NUMBER|NO|ID)?|USTID(?:NR)?|UID(?:NR)?|STEUERNUMMER|STNR)/;

function compactForm(validator: Validator, text: string): string | undefined {
  try {
    const result = validator.validate(text);
    return result.isValid ? result.compact : undefined;
  } catch {
    // Some validators, such as the Dutch one, throw on text of the wrong shape.
    return undefined;
  }
}

/** Reads a VAT or tax number as people type it (`P.IVA IT 0074 3110 157`) into its compact form. */
export function readTaxNumber(typed: string, country: string): Result<string> {
  const text = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}&]/gu, '');
  const unlabelled = text.replace(LABEL, '');
  // A personal code may itself begin like a label or a country, so the whole text is tried first.
  const readings = [text, unlabelled, unlabelled.replace(new RegExp(`^${country}`), '')];
  // Sole traders are billed under a personal number.
  const validators = [euVat, entityValidators, personValidators].flatMap(
    (byCountry) => byCountry[country] ?? [],
  );
  if (validators.length === 0 && /^(?=.*\d)[A-Z\d]{4,}$/.test(text)) return { value: text };

  for (const reading of readings) {
    for (const validator of validators) {
      const value = compactForm(validator, reading);
      if (value) return { value };
    }
  }
  return { error: { code: 'invalid_tax_number', field: 'taxNumber' } };
}
