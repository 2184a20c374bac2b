import { Queries } from '../../db/queries';

export class AgreementListQueries extends Queries {}
