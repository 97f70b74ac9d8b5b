const fs = require('node:fs');
const path = require('node:path');

const readFiles = directory =>
  fs
    .readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => fs.readFileSync(path.join(entry.parentPath, entry.name)));

const fetchAccountId = async ({ url }, credentials) => {
  const response = await fetch(`${url}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(credentials),
  });
  return (await response.json()).user.id;
};

/** Gives the content of each file that the server stores for `accountId`. */
const readStoredPhotos = ({ photoDirectory }, accountId) => {
  const directory = path.join(photoDirectory, accountId);
  return fs.existsSync(directory) ? readFiles(directory) : [];
};

/** Gives the link in the mail to `email`, or undefined before it was sent. */
const findResetLink = ({ mailDirectory }, email) =>
  readFiles(mailDirectory)
    .map(String)
    .find(mail => mail.startsWith(`To: ${email}`))
    ?.match(/http\S+/)[0];

module.exports = { fetchAccountId, findResetLink, readStoredPhotos };
