import type { WordList } from './types';

const VERB = '{,s,ed,ing,in}';
const VERB_AND_DOER = '{,s,ed,ing,in,er,ers}';

export const EN_WORDS: WordList = {
	vulgar: [
		// Everywhere. Forms that a stem catches are listed too, for their masked spellings.
		`fuck${VERB_AND_DOER} fuck{n,a,ery,able,off,you,u,it,all}
		fuck{up,wit,face,head,tard,boy,boi,wad,nut,stick,hole,toy,nugget,buddy}{,s}
		{mother,motha,mutha,mudda,muther}{fuck,fuk,fck}{,a,as,az,er,ers,ing,in}
		{cluster,dumb,mind,butt,rat,bum,skull}fuck${VERB} absofuckinglutely unfuckingbelievable
		shit{,s,e,es,ed,ing,y,ty,tier,tiest,tiness,tily,ted,ting,tin,ter,ters,less,faced,z} shat
		shit{head,hole,bag,face,show,storm,load,ton,stain,house,heel,kicker,lord,bird,box}{,s}
		shit{can,eater,stirrer,weasel,gibbon,fest,pile,heap,brain,stick,sack,skin,ass,talker}{,s}
		shit{post,talk,eat,stirr}${VERB_AND_DOER} shitcanned shite{hawk,hole,bag}{,s}
		{bull,horse,dog,bat,ape,chicken,dip,dumb,jack,pig,cow,rat,holy,oh,no,deep}shit{,s,e}
		bullshit{ted,ting,tin,ter,ters,ty} pieceofshit eatshit fullofshit
		bitch${VERB} bitch{es,ez,y,ier,iest,iness,ass,boy,face,fest,slap,slapped,made}
		{sonofa,sonuva,sonova,sonsof,sonsa,sum,som}bitch{,es}
		cunt{,s,y,ish,ing,ed,face,bag,hole,flap,flaps,licker,rag} {thunder,dumb,shit}cunt{,s}
		{ass,arse}{hole,hat,wipe,clown,face,head,bag,licker,kisser,munch,muncher,wad,crack}{,s}
		{dumb,jack,smart,fat,lard,lame,wise,punk,lazy,stupid,ugly,broke}{ass,asses,arse,arses}
		half{assed,arsed} ass{licking,kissing,holery} {tight,hard,candy,kiss,suck}ass
		dick{head,face,wad,weed,hole,bag,brain,sucker,wipe,cheese,rider}{,s} dick{ish,less} limpdick
		cock{sucker,head,face,womble,tease,muncher,gobbler,block}{,s} cocksuck{ing,in}
		slut{,s,ty,tier,tiest,ting,bag,bags,face} {,man,cam,crack,attention}whore{,s} whore{bag,face}
		bastard{,s} skank{,s,y} douche{bag,bags,baggery,canoe,nozzle,y} scumbag{,s} thot{,s}
		piss{,ed,es,ing,in,er,ers,y,off} piss{head,ant,pot,flap,take,bag,hole}{,s}
		twat{,s,ty,ted,ting,face,waffle,head} pussies pussy{hole,ass,whipped,boy}
		{shit,cunt,twat,wank,dick,piss,jizz}{bag,baby,brain,brained,breath,nugget,puffin,rag,stain,waffle}{,s}
		tits titt{y,ies} turd{,s} jerk{off,offs,wad,wads,ass} jackoff{,s} butthole{,s}
		god{dam,damn,damned,dammit,damnit,damit,damm} dammit damnit {bull,horse}crap crap{hole,head}{,s}
		prick{head,face}{,s} pecker{head,wood}{,s} numbnuts jagoff{,s} cuck{,s} {hoe,ho}bag{,s}
		jizz{,ed,ing} cum{shot,slut,dump,dumpster,bucket,rag,stain,guzzler}{,s}
		{blow,hand,rim,tit}job{,s} dildo{,s,es} gangbang{,ed} bukkake deepthroat{,ing} circlejerk
		{ball,nut}sack{,s} milf{,s} schlong poontang punani queef{,s} coochie clit{,s} boner{,s}`,
		// Respellings and abbreviations
		`{fuk,fck,fock,fcuk,fuq,phuck,fxck,fukc,fack,fawk,fucc}${VERB_AND_DOER}
		{fuc,phuk,fook,fk}{ing,in,ed,er,ers} {fk,fuk,fck}{n,ng,u,off} fux fugly effing
		{shyt,shxt,shlt}{,e,s,ty} bullsht bullshyt shtty
		{biatch,betch,biotch,beyotch,beeyotch,bytch,btch,bxtch,bltch}{,es} {kunt,cxnt}{,s}
		{ashole,sshole,asshol,assole,azzhole,asshle,ahole,arsehle,basterd,bastid}{,s} dumbazz
		wtf wtaf stfu gtfo omfg lmfao jfc idgaf dgaf fml gfy kys mofo{,s} mfer{,s} mfing mfker{,s}`,
		// Britain, Ireland, Australia and New Zealand
		`arse{,s,d} wank${VERB_AND_DOER} wank{y,stain,stains,ery,face} toss{er,ers,pot,pots}
		bollock{,s,ed,ing} boll{ox,ix} bellend{,s} {knob,nob}{head,end,jockey}{,s}
		{gob,dry}shite{,s} gobshit{,s} bawbag{,s} ballbag{,s} minge{,s} clunge munter{,s}
		feck{,ing,in,ed,er,ers} bugger{ed,ing} sodding shagg{ed,ing,er} slapper{,s} dobber{,s}
		knobber{,s} fannybaws hoor{,s} geebag{,s} scrote{,s} arsing`,
		// The Caribbean
		`{bumbo,bomba,bumba,bombo,blood,ras,raas,pussy}{claat,clat,clart} batty{boy,bwoy,man}{,s}`,
		// Slurs
		`nigg{er,a,ah,uh,ur,let}{,s,z} niglet{,s} nignog{,s} {nikka,niqqa,nigguh,nibba}s coonass {sand,house}nigger{,s} negress
		jigaboo{,s} porchmonkey{,s} junglebunny spearchucker{,s} pickaninn{y,ies} dark{ie,ies,y}
		golliwog{,s} wog{,s} wop{,s} dago{s,es} paki{,s} {rag,towel,zipper,diaper}head{,s}
		cameljockey{,s} muzzie{,s} mudslime{,s} currymuncher{,s} gook{,s} chinky chingchong chinam{a,e}n japs
		spic{,s} wetback{,s} beaner{,s} kikes yid{,s} heeb{,s} jewboy{,s} polack{,s} honkies
		pikey{,s} {gyppo,gippo}{,s} injun{,s} boong{,s} kaffir{,s} coolies wigger{,s}
		fag{,s,gy} fagg{ot,it,et}{,s,ry} poof{ter,tah}{,s} {bumbandit,arsebandit,pillowbiter}{,s} bulldyke{,s} {lesbo,lezzer,lezzo} lezzers
		{fudgepacker,carpetmuncher,rugmuncher,shirtlifter,bumboy,shemale,troon}{,s} trann{y,ie,ies}
		{lib,christ,trump,reli,conserva}tard{,s} spaz{,zes,zy} spacker{,s} windowlicker{,s}`,
	],
	stems: `fuck bullshit shithead shithole shitty ofshit asshole arsehole dickhead cocksuck faggot
		ofabitch bitches bitchass`,
	ambiguous: `ass asses dick dicks cock cocks pussy prick pricks retard retards retarded dyke dykes
		kike chink chinks coon coons hoe hoes cum slag douche`,
	shorthand: 'ffs mfs',
	names: `dick dicks dyke dykes coon coons kike fanny cock cocks hoe ho mong knob nob homo gook fuk fock fack
		betch fux kunt wank minge boner dildo troon wigger wiggers polack munter dobber thot hoor arse arses feck
		shat`,
};
