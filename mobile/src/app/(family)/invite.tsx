export { InviteScreen as default } from '../../features/me/adults/invite-screen.tsx';
