import { memoryApi, type MemoryApiOptions } from '../memoryApi/memoryApi.ts';
import type { YardHost } from './host.ts';
import { makeSampleYard } from './makeSampleYard.ts';
import { unitDrawing } from './unitDrawing.ts';

/** The in-memory Api, holding the sample yard. Calls wait until that is made. */
export const sampleApi = (options: Omit<MemoryApiOptions, 'now'> = {}) => {
  let storyTime: number | undefined;
  const api = memoryApi({ ...options, now: () => storyTime ?? Date.now() });

  const host: YardHost = {
    newId: api.records.newId,
    photoOf: async (look) => ({
      uri: `data:image/svg+xml,${encodeURIComponent(unitDrawing(look))}`,
      name: 'unit.svg',
      type: 'image/svg+xml',
    }),
    addCenter: async (fields) => api.addCenter(fields),
    addDocks: async (center, labels) => labels.map((label) => api.addDock(center, label)),
    addPerson: async (fields, centers) => {
      const { yard } = api.signIn(fields.role, centers, fields);
      // A call reads the clock as it is made, so trips that are worked side by side can share one.
      return (time) => {
        storyTime = time;
        return yard;
      };
    },
  };

  const letCallsThrough = api.hold();
  void makeSampleYard(host, Date.now()).then(() => {
    storyTime = undefined;
    letCallsThrough();
  });
  return api;
};
