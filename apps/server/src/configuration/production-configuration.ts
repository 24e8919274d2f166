import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { commonVariablesSchema, databaseUrlSchema, parseEnvironment } from './parse-environment';

const MIN_SECRET_LENGTH = 32;

/** The variable holds a path. The issue omits the parser's message, which can quote a private key. */
function createFileSchema<Value>(formatName: string, parseFile: (content: Buffer) => Value): z.ZodType<Value, string> {
  return z
    .string()
    .transform((path) => {
      try {
        return parseFile(readFileSync(path));
      } catch {
        return undefined;
      }
    })
    .nonoptional(`expected the path of a readable ${formatName}`);
}

const commaSeparatedListSchema = z.string().transform((list) => list.split(',').map((item) => item.trim()));
const proxyAddressSchema = z.union(
  [z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'expected loopback, an IP address or a CIDR range',
);
const certificateFileSchema = createFileSchema('X.509 certificate', (content) => new X509Certificate(content).raw);
const serviceAccountKeySchema = z.object({ client_email: z.email(), private_key: z.string() });

const appleVariablesSchema = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_APP_ID: z.coerce.number().int().positive(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY_FILE: createFileSchema('PEM private key', createPrivateKey),
  APPLE_ROOT_CERTIFICATE_FILES: commaSeparatedListSchema.pipe(z.array(certificateFileSchema)),
});

const googleVariablesSchema = z.object({
  GOOGLE_PACKAGE_NAME: z.string(),
  GOOGLE_SERVICE_ACCOUNT_KEY_FILE: createFileSchema('service account key', (content) =>
    serviceAccountKeySchema.parse(JSON.parse(content.toString())),
  ),
  GOOGLE_PUSH_AUDIENCE: z.string(),
  GOOGLE_PUSH_SERVICE_ACCOUNT_EMAIL: z.email(),
});

const productionVariablesSchema = commonVariablesSchema.extend({
  DATABASE_URL: databaseUrlSchema,
  SERVER_SECRET: z.string().min(MIN_SECRET_LENGTH),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  TRUSTED_PROXIES: commaSeparatedListSchema.pipe(z.array(proxyAddressSchema)).default(['loopback']),
  apple: appleVariablesSchema.nullable(),
  google: googleVariablesSchema.nullable(),
});
export type ProductionConfiguration = z.infer<typeof productionVariablesSchema>;

/** A store's variables are optional as a group: setting one makes all of them required. */
function selectGroup(groupSchema: z.ZodObject, variables: NodeJS.ProcessEnv): NodeJS.ProcessEnv | null {
  return Object.keys(groupSchema.shape).some((variableName) => variableName in variables) ? variables : null;
}

export function readProductionConfiguration(environment: NodeJS.ProcessEnv): ProductionConfiguration {
  const groupedSchema = z.preprocess(
    (variables: NodeJS.ProcessEnv) => ({
      ...variables,
      apple: selectGroup(appleVariablesSchema, variables),
      google: selectGroup(googleVariablesSchema, variables),
    }),
    productionVariablesSchema,
  );
  return parseEnvironment(groupedSchema, environment);
}
