import { getUser } from '../../api/generated';
import { zUser } from '../../api/generated/zod.gen';
import { defineResource } from '../resources/definition';

export const userResource = defineResource({
  name: 'user',
  cacheSchema: zUser,
  fetch: async (request) => (await getUser(request)).data,
});
