import type { Repository } from './repository';
import { createRequiredContext } from '../../lib/createRequiredContext';

export const [RepositoryProvider, useRepository] = createRequiredContext<Repository>('Repository');
