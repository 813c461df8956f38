// Typed inputs that the screenshots and the browser tests share, by field label.

export const ASPHALT_JOB = { Length: '1000', Width: '12', 'Compacted thickness': '2' };

export const BASE_JOB = { Length: '2000', Width: '28', 'Compacted depth': '8' };

/** In imperial, a 30 min cycle. */
export const TRUCK_JOB = {
  'Production rate': '200',
  'Truck capacity': '12',
  'Haul distance': '5',
  'Loaded speed': '25',
  'Empty speed': '30',
  'Load time': '3',
  'Dump time': '3',
  'Spot and wait time': '2',
  Efficiency: '100',
};

export const TRENCH_JOB = { Length: '100', 'Bottom width': '3', Depth: '6' };

export const PIPE_JOB = { 'Pipe outside dia.': '12', 'Bedding under pipe': '6' };
