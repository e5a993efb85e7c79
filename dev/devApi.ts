import axios, { type AxiosInstance } from 'axios';

export type Role = 'member' | 'manager';
export type AiMode = 'normal' | 'slow' | 'refusal';

export interface RecordedMail {
  to: string;
  link: string;
}

export interface TestUser {
  id: string;
  email: string;
  displayName: string;
  /** For direct API calls on this user's behalf. */
  sessionToken: string;
}

export interface TestCompany {
  id: string;
  manager: TestUser;
  member: TestUser;
  member2: TestUser;
}

export interface TemplateInput {
  title: string;
  body: string;
  /** A path such as `Orders > Shipping`. Missing categories are created. */
  category?: string;
  shortcut?: string;
}

/** The client of the dev server's `/dev` routes. */
export class DevApi {
  private readonly http: AxiosInstance;

  constructor(apiBaseUrl: string) {
    this.http = axios.create({ baseURL: `${apiBaseUrl}/dev` });
  }

  /** Newest first. */
  async listMails(): Promise<RecordedMail[]> {
    return (await this.http.get<RecordedMail[]>('/emails')).data;
  }

  /** Creates a company with three users whose emails no other company has. */
  async createCompany({ isSeeded = false } = {}): Promise<TestCompany> {
    return (await this.http.post<TestCompany>('/companies', { isSeeded })).data;
  }

  /** Returns the ids of the new templates. */
  async createTemplates(
    author: TestUser,
    scope: 'personal' | 'company',
    templates: TemplateInput[],
  ): Promise<string[]> {
    const path = `/users/${author.id}/templates`;
    return (await this.http.post<string[]>(path, { scope, templates })).data;
  }

  async setRole(user: TestUser, role: Role): Promise<void> {
    await this.http.put(`/users/${user.id}/role`, { role });
  }

  async deactivateUser(user: TestUser): Promise<void> {
    await this.http.post(`/users/${user.id}/deactivation`);
  }

  async revokeSessions(user: TestUser): Promise<void> {
    await this.http.delete(`/users/${user.id}/sessions`);
  }

  /** Resolves to null when the server calls a real provider. */
  async getAiMode(): Promise<AiMode | null> {
    return (await this.http.get<{ mode: AiMode | null }>('/ai/mode')).data.mode;
  }

  async setAiMode(mode: AiMode): Promise<void> {
    await this.http.put('/ai/mode', { mode });
  }

  /** The text of each request that reached the fake provider, oldest first. */
  async listAiRequests(): Promise<string[]> {
    return (await this.http.get<string[]>('/ai/requests')).data;
  }
}
