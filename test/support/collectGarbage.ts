import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

// The flag defines `gc` only in contexts that are created after it is set.
setFlagsFromString('--expose-gc');
export const collectGarbage = runInNewContext('gc') as () => void;
