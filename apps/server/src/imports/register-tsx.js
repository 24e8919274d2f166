// Preloaded by each parser worker. On Node 20, `--import tsx` registers the loader in the main thread only.
import { register } from 'tsx/esm/api';

register();
