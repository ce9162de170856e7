import {InviteLandingScreen} from '../../screens/auth/InviteLandingScreen';
import {ResetPasswordScreen} from '../../screens/auth/ResetPasswordScreen';
import {SignInScreen} from '../../screens/auth/SignInScreen';
import {SignUpScreen} from '../../screens/auth/SignUpScreen';
import {ApplicationCorrectionScreen} from '../../screens/onboarding/application/ApplicationCorrectionScreen';
import {ApplicationStatusScreen} from '../../screens/onboarding/application/ApplicationStatusScreen';
import {CreateCompanyScreen} from '../../screens/onboarding/CreateCompanyScreen';
import {JoinScreen} from '../../screens/onboarding/JoinScreen';

export const SIGNED_OUT_ROUTES = [
  {name: 'SignIn', path: 'sign-in', title: 'Sign in', component: SignInScreen},
  {name: 'SignUp', path: 'sign-up', title: 'Create an account', component: SignUpScreen},
  {name: 'ResetPassword', path: 'reset-password', title: 'Reset password', component: ResetPasswordScreen},
  {name: 'InviteLanding', path: 'join/:code', title: 'You’re invited', component: InviteLandingScreen},
];

/** Open to every signed-in user, with or without a company. */
export const ACCOUNT_ROUTES = [
  {name: 'CreateCompany', path: 'create-company', title: 'Create Company', component: CreateCompanyScreen},
  {name: 'Join', path: 'join/:code?', title: 'Join a shop', component: JoinScreen},
  {
    name: 'ApplicationStatus',
    path: 'application/:companyId',
    title: 'Your application',
    component: ApplicationStatusScreen,
  },
  {
    name: 'ApplicationCorrection',
    path: 'application/:companyId/correct',
    title: 'Your application',
    component: ApplicationCorrectionScreen,
  },
];
