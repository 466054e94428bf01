import type { Transporter } from "nodemailer";
import type { Config } from "../../config";

export interface Mailer {
  sendCode(email: string, code: string): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;
const THIS_MACHINE = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/** Sends over SMTP, or with none set prints in the terminal, where only the operator can read it. */
export function createMailer({ smtpUrl, mailFrom }: Pick<Config, "smtpUrl" | "mailFrom">): Mailer {
  if (!smtpUrl) {
    return { sendCode: async (email, code) => console.log(`Sign-in code for ${email}: ${code}`) };
  }
  let transport: Promise<Transporter> | undefined;
  return {
    async sendCode(email, code) {
      transport ??= connect(smtpUrl);
      await (
        await transport
      ).sendMail({
        from: mailFrom,
        to: { name: "", address: email },
        subject: `${code} is your Step Challenge League code`,
        text: `Your sign-in code is ${code}. It works once, for 10 minutes.\n\nIf you didn't ask for it, you can ignore this e-mail.\n`,
      });
    },
  };
}

async function connect(url: string): Promise<Transporter> {
  const { createTransport } = await import("nodemailer");
  return createTransport({
    url,
    // A relay on this machine usually offers a self-signed certificate, and no network lies between.
    ...(THIS_MACHINE.test(new URL(url).hostname) && { tls: { rejectUnauthorized: false } }),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
}
