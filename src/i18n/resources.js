import account from './locales/en/account';
import backup from './locales/en/backup';
import common from './locales/en/common';
import customers from './locales/en/customers';
import dashboard from './locales/en/dashboard';
import document from './locales/en/document';
import editor from './locales/en/editor';
import photos from './locales/en/photos';
import quotes from './locales/en/quotes';
import rules from './locales/en/rules';
import scan from './locales/en/scan';
import settings from './locales/en/settings';

export const resources = {
  en: {
    account,
    backup,
    common,
    customers,
    dashboard,
    document,
    editor,
    photos,
    quotes,
    rules,
    scan,
    settings,
  },
};
