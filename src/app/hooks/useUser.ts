import type { User } from '../../api/generated';
import { userResource } from '../auth/userResource';
import { useResource } from './useResource';

export function useUser(): User | undefined {
  return useResource(userResource, {}).data;
}
