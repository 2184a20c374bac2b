import { Queries } from '../../db/queries';

export class CodeQueries extends Queries {}
