import { exitWithError } from '../shared/OperatorError';
import { createProgram } from './program';

createProgram().parseAsync().catch(exitWithError);
