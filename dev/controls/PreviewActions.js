import { DEMO_CREDENTIALS } from '../demo/credentials';

const PreviewActions = ({ frameName }) => (
  <header>
    <h1>Coatbook preview</h1>
    <p>
      Once opened here, the demo shop signs in on any phone as{' '}
      <code>{DEMO_CREDENTIALS.email}</code> with the password{' '}
      <code>{DEMO_CREDENTIALS.password}</code>.
    </p>
    <nav className="actions">
      <a className="primary" href="/phone?action=demo" target={frameName}>
        Open the demo shop
      </a>
      <a href="/phone" target={frameName}>
        Reload
      </a>
      <a href="/phone?action=reset" target={frameName}>
        Reset phone
      </a>
    </nav>
  </header>
);

export default PreviewActions;
