import { useSyncExternalStore } from 'react';

import phoneSizes from '../phoneSizes.json';
import ControlSection from './ControlSection';
import { CONTROL_SECTIONS } from './controlSections';
import PreviewActions from './PreviewActions';

const FRAME_NAME = 'phone';

const PreviewPage = ({ settings }) => {
  const values = useSyncExternalStore(settings.subscribe, settings.get);

  return (
    <main>
      {/* The app reads its server and region at start-up, so a change reloads it. */}
      <iframe
        key={`${values.server} ${values.locale}`}
        name={FRAME_NAME}
        title="Phone"
        src="/phone"
        {...phoneSizes[values.width]}
      />
      <aside>
        <PreviewActions frameName={FRAME_NAME} />
        {CONTROL_SECTIONS.map(section => (
          <ControlSection
            key={section.title}
            {...section}
            values={values}
            onChange={settings.set}
          />
        ))}
      </aside>
    </main>
  );
};

export default PreviewPage;
