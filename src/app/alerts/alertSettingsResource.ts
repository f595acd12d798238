import { getAlertSettings } from '../../api/generated';
import { zAlertSettings } from '../../api/generated/zod.gen';
import { defineResource } from '../resources/definition';

export const alertSettingsResource = defineResource({
  name: 'alertSettings',
  cacheSchema: zAlertSettings,
  fetch: async (request) => (await getAlertSettings(request)).data,
});
