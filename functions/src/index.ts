import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { initializeAdmin } from './initializeAdmin';

const region = defineString('KEYROUND_REGION');
const mailFromAddress = defineString('MAIL_FROM_ADDRESS');
const mediaSigningKey = defineSecret('MEDIA_SIGNING_KEY');
const smtpUrl = defineSecret('SMTP_URL');

setGlobalOptions({ region, secrets: [mediaSigningKey, smtpUrl], memory: '512MiB', maxInstances: 20 });

export const { executeCommand, transferMedia, sendQueuedMail, recordMessageWrite, recordDiagnostics } =
  createFunctions({
    ...initializeAdmin(),
    getConfig: () => ({
      mediaSigningKey: mediaSigningKey.value(),
      smtpUrl: smtpUrl.value(),
      mailFromAddress: mailFromAddress.value(),
      identityProvider: null,
    }),
  });
