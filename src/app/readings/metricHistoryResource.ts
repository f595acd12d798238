import { getMetricHistory, type Metric, type MetricRange } from '../../api/generated';
import { defineResource } from '../resources/definition';

type Params = { machineId: string; metric: Metric; range: MetricRange };

export const metricHistoryResource = defineResource({
  name: 'metricHistory',
  refetchIntervalMs: 60_000,
  fetch: async (request, { machineId, ...query }: Params) =>
    (await getMetricHistory({ ...request, path: { id: machineId }, query })).data,
  isInvalidatedBy: ({ runsDeleted }, { machineId }) => runsDeleted?.machineId === machineId,
});
