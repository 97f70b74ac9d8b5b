// LiteRT writes every log level to stderr, which reaches console.error.
const LITERT_LOG_PATTERN = /^(INFO|WARNING): .*\/vendor\/litert\//;

/** Records the console errors and uncaught exceptions of browser contexts. */
const createConsoleErrorLog = () => {
  const messages = [];
  const allowedPatterns = [LITERT_LOG_PATTERN];

  return {
    watchContext(context) {
      context.on('weberror', webError => {
        const error = webError.error();
        messages.push(error.stack || error.message);
      });
      context.on('console', message => {
        if (message.type() === 'error') {
          messages.push(`${message.text()} (${message.location().url})`);
        }
      });
    },
    allowPattern(pattern) {
      allowedPatterns.push(pattern);
    },
    listUnexpectedMessages: () =>
      [...new Set(messages)].filter(
        message => !allowedPatterns.some(pattern => pattern.test(message)),
      ),
  };
};

module.exports = { createConsoleErrorLog };
