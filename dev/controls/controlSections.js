// Each control edits one preview setting. `options` maps a label to its value.
export const CONTROL_SECTIONS = [
  {
    title: 'Phone',
    controls: [
      {
        name: 'width',
        label: 'Width',
        options: { 320: 320, 390: 390, 430: 430 },
      },
      {
        name: 'fontScale',
        label: 'Text size',
        options: { '100%': 1, '130%': 1.3 },
      },
      {
        name: 'locale',
        label: 'Region',
        options: { US: 'en-US', UK: 'en-GB', Germany: 'de-DE', Japan: 'ja-JP' },
      },
      {
        name: 'isOnline',
        label: 'Network',
        options: { Online: true, Offline: false },
      },
    ],
  },
  {
    title: 'Camera and scan',
    controls: [
      {
        name: 'cameraPermission',
        label: 'Permission',
        options: { Ask: 'undetermined', Granted: 'granted', Denied: 'denied' },
      },
      {
        name: 'cameraCondition',
        label: 'Camera',
        options: {
          Working: 'working',
          Missing: 'unavailable',
          'Start fails': 'failing',
          'Photo fails': 'captureFailing',
        },
      },
      {
        name: 'detector',
        label: 'Detector',
        options: {
          Real: 'real',
          Fixed: 'fixed',
          Empty: 'empty',
          Error: 'error',
          Pending: 'pending',
        },
      },
    ],
  },
  {
    title: 'Storage',
    controls: [
      {
        name: 'storageFailure',
        label: 'Disk',
        options: { Working: 'none', Full: 'writes', Unreadable: 'all' },
      },
      {
        name: 'storageDelayMs',
        label: 'Delay',
        options: { None: 0, '200 ms': 200, '10 min': 600000 },
      },
      {
        name: 'documentExport',
        label: 'PDF and image',
        options: { Working: 'working', Error: 'failing', Pending: 'pending' },
      },
    ],
  },
  {
    title: 'Server',
    controls: [
      {
        name: 'server',
        label: 'API',
        options: { Real: 'real', 'In memory': 'memory' },
      },
      {
        name: 'isServerReachable',
        label: 'Connection',
        options: { Reachable: true, Unreachable: false },
        server: 'memory',
      },
      {
        name: 'serverDelayMs',
        label: 'Response time',
        options: { Instant: 0, '2 s': 2000, '20 s': 20000 },
        server: 'memory',
      },
      {
        name: 'serverStatus',
        label: 'Status',
        options: {
          OK: null,
          'HTTP 401': 401,
          'HTTP 413': 413,
          'HTTP 500': 500,
        },
        server: 'memory',
      },
    ],
  },
];
