import type en from '../en/help';

export default {
  title: 'Ayuda',
  troubleshooting: 'Solución de problemas',
  contact: {
    title: 'Contactar con soporte',
    intro:
      'Tu mensaje llega a quienes administran el servidor de tu centro. Responden por correo. No incluyas nunca tu contraseña.',
    email: 'Correo para la respuesta',
    body: '¿Qué ha pasado?',
    send: 'Enviar',
    sent: 'Tu mensaje se ha enviado',
  },
  articles: {
    signIn: {
      title: 'No puedo iniciar sesión',
      body: 'Revisa el correo y usa el botón del ojo para ver la contraseña mientras la escribes.\nSi has olvidado la contraseña, escribe a soporte más abajo. Tu centro puede ponerte una nueva.\nTras muchos intentos fallidos, el acceso se pausa unos minutos.\nCada cuenta pertenece al servidor de un centro: revisa la dirección del servidor al pie de la pantalla de acceso.',
    },
    connection: {
      title: 'La app dice «Sin conexión»',
      body: 'Desactiva el modo avión y revisa el wifi o los datos móviles. Algunas redes wifi piden identificarse antes desde un navegador.\nAl servidor de algunos centros solo se llega desde su propia red. En un iPhone o iPad, permite además Red local a Textbook en los ajustes del sistema.\nLos libros descargados, la búsqueda, las notas, tu horario y lo que ya has recibido siguen funcionando sin conexión.',
    },
    joinCode: {
      title: 'No se encuentra el código de mi grupo',
      body: 'Un código tiene seis letras y cifras, y nunca O, I, cero ni uno: lo que se les parezca puede ser una Q, una D, una L o una J. Las mayúsculas y los espacios no importan.\nPuede que tu docente haya cambiado el código; pídele el actual.\nSi te quitaron del grupo, el código no sirve hasta que tu docente te readmita.',
    },
    download: {
      title: 'Un libro no se descarga',
      body: 'Toca Reintentar en el libro, en tu Biblioteca, y deja la app abierta hasta que se llene el anillo. Una descarga en pausa conserva lo que tiene y continúa sola. Si la red Wi-Fi tiene página de acceso, ábrela antes.\nSi falta espacio, este dispositivo está lleno. Libera espacio o quita las descargas en Ajustes. Tus notas y resaltados se conservan.\nUn libro que ya no se comparte se puede seguir leyendo, pero no volver a descargar si lo quitas.',
    },
    search: {
      title: 'La búsqueda no encuentra una palabra',
      body: 'Escribe al menos dos caracteres. Las mayúsculas y las tildes no importan. Si «Palabras enteras» está activado, desactívalo.\nEl servidor lee las páginas escaneadas después de subirlas, y puede tardar. Conéctate una vez para recibir su texto. La letra borrosa o manuscrita puede no reconocerse.\nSi la búsqueda no está disponible, no se encontró texto en el documento. Aun así puedes leerlo y añadir notas y marcadores.',
    },
    sync: {
      title: 'Mis notas no aparecen en otro dispositivo',
      body: 'Las notas, los resaltados, las asignaturas y el horario se guardan primero en el dispositivo. Abre la app con conexión en el dispositivo donde los creaste y después en el otro.\nLos dos deben usar la misma cuenta.\nSi cambiaste lo mismo en ambos, se conserva el cambio más reciente.',
    },
    notSent: {
      title: 'Un comentario o mensaje no se envía',
      body: '«Enviando…» significa que está guardado en este dispositivo, a la espera de conexión. Sigue ahí aunque reinicies la app.\nTras tres intentos fallidos aparece como no enviado. Si no lo descartas, se envía solo cuando vuelve el servidor, y nunca dos veces.\nSi los comentarios están cerrados o tu docente te ha silenciado, la app lo indica y conserva tu texto.',
    },
    notifications: {
      title: 'Las notificaciones llegan tarde o no llegan',
      body: 'Solo avisan los mensajes privados, nunca las publicaciones ni los comentarios.\nComprueba que las notificaciones están activadas en Ajustes y permitidas en los ajustes del dispositivo.\nLlegan al instante mientras la app está en marcha. Segundos después de salir, el teléfono la suspende, y el aviso puede retrasarse 15 minutos o mucho más. Si fuerzas su cierre, no llega ninguno hasta que la abras.\nEn un navegador, la pestaña de la app debe seguir abierta.',
    },
    upload: {
      title: 'No puedo subir un archivo',
      body: 'Los docentes pueden subir PDF de hasta 200 MB. Guarda antes otros documentos como PDF, y divide o comprime los más grandes.\nUn PDF que pide contraseña no se puede compartir. Sube una copia que no la pida.\nPara subirlo hace falta conexión y que la app siga abierta hasta el final.',
    },
    export: {
      title: 'No encuentro las calificaciones exportadas',
      body: 'En un teléfono, el archivo va al menú de compartir. Elige dónde guardarlo o enviarlo, porque la app no conserva copia.\nEn un navegador, las hojas de cálculo y los documentos van a tus descargas. Para un PDF, elige «Guardar como PDF» al imprimir.\nUna nota que falta queda en blanco y no cuenta para la media. Un cero sí cuenta.',
    },
  },
} satisfies typeof en;
