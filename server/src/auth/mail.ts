import {HttpError, messageOf} from '../errors';
import type {Settings} from '../settings';

/** Short enough that the phone, which waits 8 seconds, hears why no code is coming. */
const SMTP_TIMEOUT_MS = 6000;

export interface CodeSender {
    readonly delivery: 'console' | 'email';
    send(email: string, code: string): Promise<void>;
}

function refusesRecipient(error: unknown): boolean {
    const {command, responseCode} = error as {command?: string; responseCode?: number};
    return command === 'RCPT TO' && (responseCode ?? 0) >= 500;
}

function defaultSender(smtpUrl: string): string {
    const {username, hostname} = new URL(smtpUrl);
    const user = username.replace('%40', '@');
    return `Shared Kitchen <${user.includes('@') ? user : `kitchen@${hostname}`}>`;
}

export async function createCodeSender(
    {SMTP_URL, MAIL_FROM}: Settings,
    log: (line: string) => void,
): Promise<CodeSender> {
    if (!SMTP_URL) {
        return {delivery: 'console', send: async (email, code) => log(`Sign-in code for ${email}: ${code}`)};
    }
    const {createTransport} = await import('nodemailer');
    const transport = createTransport({
        url: SMTP_URL,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
    });
    return {
        delivery: 'email',
        async send(email, code) {
            try {
                await transport.sendMail({
                    from: MAIL_FROM ?? defaultSender(SMTP_URL),
                    to: {name: '', address: email},
                    subject: 'Your Shared Kitchen sign-in code',
                    text: `Your sign-in code is ${code}\n\nIt works once, for ten minutes.\nIf you did not ask for it, ignore this message.\n`,
                });
            } catch (error) {
                log(`Could not send a sign-in code: ${messageOf(error).replaceAll(code, '******')}`);
                throw refusesRecipient(error)
                    ? new HttpError(422, 'invalid', 'email: The mail server does not accept this address.')
                    : new HttpError(503, 'mail_unavailable', 'The server cannot send email just now. Try again later.');
            }
        },
    };
}
