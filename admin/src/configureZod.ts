import { z } from 'zod';

// The content security policy forbids eval, with which zod would otherwise compile its object schemas.
z.config({ jitless: true });
