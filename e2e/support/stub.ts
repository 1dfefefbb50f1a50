import type { APIRequestContext } from '@playwright/test';

type StubName = 'google' | 'azure' | 'amazon' | 'gemini' | 'qianfan' | 'combiner';

interface EngineBehaviour {
  mode: 'ok' | 'error' | 'timeout' | 'rate_limited' | 'blocked' | 'truncated';
  latencyMs?: number;
  outputText?: string;
}

/** The control routes of the stub server. */
export class Stub {
  constructor(private readonly request: APIRequestContext) {}

  async resetState() {
    await this.request.post('/reset');
  }

  async setEngine(name: StubName, behaviour: EngineBehaviour) {
    await this.request.put(`/engines/${name}`, { data: behaviour });
  }

  async getRequests(): Promise<{ engine: StubName; sourceTexts: string[]; body: unknown }[]> {
    return (await this.request.get('/requests')).json();
  }

  async getSignInLink(email: string) {
    const emails: { to: string; link: string }[] = await (await this.request.get('/emails')).json();
    const newestEmail = emails.find(({ to }) => to === email);
    if (!newestEmail) {
      throw new Error(`The inbox has no message for email=${email}`);
    }
    return newestEmail.link;
  }
}
