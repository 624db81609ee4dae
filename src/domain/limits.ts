// The app and the server enforce these limits. firestore.rules repeats those of client-written documents.

export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_FIELD_COUNT = 500;
export const MAX_SECTION_COUNT = 100;
export const MAX_OPTION_COUNT = 100;
export const MAX_SECTION_INSTANCE_COUNT = 100;
export const MAX_DEFECT_ROW_COUNT = 200;
export const MAX_PHOTO_COUNT = 30;
export const MAX_PROCESS_CONTACT_COUNT = 20;
export const MAX_UPLOAD_BYTES = 20_000_000;
export const MAX_EMAILS_PER_HOUR = 100;
export const MAX_ROUND_SITE_COUNT = 100;
