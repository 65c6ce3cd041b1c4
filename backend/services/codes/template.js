// Fills an operator's `{{name}}` templates, escaping each value for the place it lands in.

export const BODY_FORMATS = {
  json: { type: 'application/json', escape: (value) => JSON.stringify(value).slice(1, -1) },
  form: { type: 'application/x-www-form-urlencoded', escape: encodeURIComponent },
  xml: {
    type: 'application/xml',
    escape: (value) => value.replace(/[<>&"']/g, (mark) => `&#${mark.charCodeAt(0)};`),
  },
};

const PLACEHOLDER = /\{\{\s*(\w+)\s*\}\}/g;

export const placeholdersIn = (template) => [...template.matchAll(PLACEHOLDER)].map(([, name]) => name);

export const fill = (template, values, escape = String) =>
  template.replace(PLACEHOLDER, (_, name) => escape(values[name]));
