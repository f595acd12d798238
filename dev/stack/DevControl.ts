import { create, type AxiosInstance } from 'axios';

import type { Metric, PushData } from '../../src/api/generated';

interface CapturedMessages {
  mail: { to: string; subject: string; text: string }[];
  bot: { chatId: string; text: string }[];
  push: { token: string; title: string; message: string; data: PushData }[];
}

export interface MetricSample {
  at: string;
  values: Partial<Record<Metric, number>>;
}

/** Client of the development server's control routes. */
export class DevControl {
  private readonly http: AxiosInstance;

  constructor(controlUrl: string) {
    this.http = create({ baseURL: controlUrl, proxy: false });
  }

  async advanceClock(seconds: number): Promise<void> {
    await this.http.post('/clock/advance', { seconds });
  }

  async getMessages(): Promise<CapturedMessages> {
    return (await this.http.get<CapturedMessages>('/messages')).data;
  }

  async backfillMetrics(machineId: string, samples: MetricSample[]): Promise<void> {
    await this.http.post(`/machines/${machineId}/metrics`, samples);
  }
}
